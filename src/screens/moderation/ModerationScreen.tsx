import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentQueue } from './ContentQueue';
import { KindFilter } from './KindFilter';
import { SuspendedUserList } from './SuspendedUserList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { CONTENT_KINDS, useReportedCounts, type ContentKind } from '../../hooks/useReportedCounts';
import { spacing } from '../../theme/tokens';

/** Without `kind`, the screen opens on the first kind that has reported content. */
type Props = StaticScreenProps<{ kind: ContentKind } | undefined>;

const SECTIONS = ['reported', 'hidden', 'suspended'] as const;

export function ModerationScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const { counts, refetch } = useReportedCounts();
  const reportedKinds = CONTENT_KINDS.filter((kind) => counts[kind] > 0);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reported');
  const [selectedKind, setSelectedKind] = useState(
    route.params?.kind ?? reportedKinds[0] ?? 'post',
  );
  const getCount = (kind: ContentKind): number => (section === 'reported' ? counts[kind] : 0);
  const nextKind = CONTENT_KINDS.find((kind) => kind !== selectedKind && getCount(kind) > 0);

  return (
    <Screen>
      <StackHeader title={t('moderation.title')} />
      <View style={styles.sections}>
        <SegmentedControl
          label={t('moderation.title')}
          options={SECTIONS.map((value) => ({ value, label: t(`moderation.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'suspended' ? (
        <SuspendedUserList />
      ) : (
        <ContentQueue
          key={`${section} ${selectedKind}`}
          kind={selectedKind}
          status={section}
          header={
            <KindFilter value={selectedKind} getCount={getCount} onChange={setSelectedKind} />
          }
          reportedCount={getCount(selectedKind)}
          emptyAction={
            nextKind && {
              label: t(`moderation.review.${nextKind}`),
              onPress: () => setSelectedKind(nextKind),
            }
          }
          onRefresh={refetch}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
