import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabeledValue } from './LabeledValue';
import { useRecordSummary } from './useRecordSummary';
import { ActivityTile } from '../../components/activity/ActivityTile';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import type { Mutation } from '../../domain/mutations';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme/tokens';

type Props = { mutation: Mutation; onDiscard: () => void };

const EDITOR_ROUTES = {
  activity: 'ActivityForm',
  plot: 'PlotEditor',
  task: 'TaskForm',
  post: 'PostComposer',
} as const;

const KIND_ICONS = {
  plot: 'leaf-outline',
  task: 'calendar-outline',
  post: 'chatbubble-outline',
} as const;

export function NotSavedCard({ mutation, onDiscard }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, subtitle, fields, note } = useRecordSummary(mutation);
  const { id, kind, record, rejectionCode } = mutation;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {kind === 'activity' ? (
          <ActivityTile type={record.type} />
        ) : (
          <IconTile tone="primary" icon={KIND_ICONS[kind]} />
        )}
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        </View>
      </View>
      {fields.length > 0 && (
        <View style={styles.fields}>
          {fields.map((field, index) => (
            <LabeledValue key={index} {...field} />
          ))}
        </View>
      )}
      {note ? (
        <AppText color="secondary" numberOfLines={6}>
          {note}
        </AppText>
      ) : null}
      {'photoUrls' in record && record.photoUrls.length > 0 && (
        <PhotoGallery key={record.id} urls={record.photoUrls} />
      )}
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        message={describeError(t, { code: rejectionCode }, 'invalid_input')}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('logbook.notSaved.discard')} onPress={onDiscard} />
        <Button
          label={t('logbook.notSaved.fix')}
          onPress={() => navigation.navigate(EDITOR_ROUTES[kind], { fixedMutationId: id })}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  fields: { gap: spacing.xs },
});
