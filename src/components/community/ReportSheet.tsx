import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '../../domain/limits.generated';
import { REPORT_REASON_CODES } from '../../domain/reportReasons';
import type { RequestResult } from '../../hooks/useRequestFeedback';
import { useShowToast } from '../../hooks/useShowToast';
import { describeError } from '../../i18n/describeError';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Field } from '../form/Field';
import { TextBox } from '../form/TextBox';
import { OptionRow } from '../pickers/OptionRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

type Props = {
  title: string;
  sendReport: (reason: string) => Promise<RequestResult>;
  onClose: () => void;
};

const REASON_KINDS = [...REPORT_REASON_CODES, 'other'] as const;

export function ReportSheet({ title, sendReport, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [selectedKind, setSelectedKind] = useState<(typeof REASON_KINDS)[number]>();
  const [customReason, setCustomReason] = useState('');
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<RequestResult['error']>();
  const isCustom = selectedKind === 'other';
  const reason = isCustom ? customReason.trim() : (selectedKind ?? '');

  async function submitReport(): Promise<void> {
    setIsSending(true);
    const result = await sendReport(reason);
    setIsSending(false);
    setError(result.error);
    if (result.error) return;
    onClose();
    showToast({ message: t('community.report.sent') });
  }

  // The field is in the footer, which stays above the keyboard.
  const footer = (
    <>
      {isCustom && (
        <Field label={t('community.report.customReason')}>
          <TextBox
            autoFocus
            aria-label={t('community.report.customReason')}
            maxLength={limits.MAX_REASON_LENGTH}
            value={customReason}
            onChangeText={setCustomReason}
          />
        </Field>
      )}
      {error && (
        <Banner tone="error" icon="alert-circle-outline" message={describeError(t, error)} />
      )}
      <Button
        label={t('community.report.send')}
        disabled={reason === ''}
        isLoading={isSending}
        onPress={() => void submitReport()}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <AppText color="secondary">{t('community.report.introduction')}</AppText>
      <RowGroup>
        {REASON_KINDS.map((kind) => (
          <OptionRow
            key={kind}
            option={{ value: kind, label: t(`community.report.reasons.${kind}`) }}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
