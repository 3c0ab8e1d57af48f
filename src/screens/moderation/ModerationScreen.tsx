import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentQueue, type ContentKind } from './ContentQueue';
import { SuspendedUserList } from './SuspendedUserList';
import { api } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';

const SECTIONS = ['reported', 'hidden', 'suspended'] as const;

const KIND_COUNT_FIELDS = [
  ['posts', 'reportedPostCount'],
  ['comments', 'reportedCommentCount'],
  ['places', 'reportedPlaceCount'],
] as const;

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reported');
  const [selectedKind, setSelectedKind] = useState<ContentKind>('posts');
  const counts = api.useCountReportedContentQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <Screen>
      <StackHeader title={t('moderation.title')} />
      <View style={styles.filters}>
        <SegmentedControl
          label={t('moderation.title')}
          options={SECTIONS.map((value) => ({ value, label: t(`moderation.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
        {section !== 'suspended' && (
          <ChipRow wrap>
            {KIND_COUNT_FIELDS.map(([kind, countField]) => {
              const count = section === 'reported' && counts.data?.[countField];
              return (
                <Chip
                  key={kind}
                  role="radio"
                  label={joinDetails([
                    t(`moderation.kinds.${kind}`),
                    count ? formatNumber(count) : null,
                  ])}
                  isSelected={kind === selectedKind}
                  onPress={() => setSelectedKind(kind)}
                />
              );
            })}
          </ChipRow>
        )}
      </View>
      {section === 'suspended' ? (
        <SuspendedUserList />
      ) : (
        <ContentQueue
          key={`${section} ${selectedKind}`}
          kind={selectedKind}
          status={section}
          onRefresh={counts.refetch}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
