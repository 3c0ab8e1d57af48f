import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupRow } from './GroupRow';
import { useJoinedGroups } from './useJoinedGroups';
import { api, type GroupResponse } from '../../../api/generated';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { spacing } from '../../../theme/tokens';

function renderSection(title: string, groups: GroupResponse[] = []): ReactNode {
  if (groups.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {groups.map((group) => (
          <GroupRow key={group.id} group={group} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The suggested and the joined groups, above the list of all of them. */
export function GroupOverview(): ReactNode {
  const { t } = useTranslation();
  const suggestions = api.useListSuggestedGroupsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const joinedGroups = useJoinedGroups();

  return (
    <View style={styles.overview}>
      {renderSection(t('community.groups.suggested'), suggestions.data?.items)}
      {renderSection(t('community.groups.joined'), joinedGroups.data?.items)}
      <Section title={t('community.groups.all')} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
