import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultHero } from './ResultHero';
import { RowErrorSection } from './RowErrorSection';
import type { ImportResult } from '../../../api/generated';
import { BadgeMedal } from '../../../components/achievements/BadgeMedal';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScrollContent } from '../../../components/ScrollContent';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';
import { useImportUndo } from '../useImportUndo';
import { useSpreadsheetPicker } from '../useSpreadsheetPicker';

type Props = { fileName: string; result: ImportResult; isPulled: boolean };

export function ImportDone({ fileName, result, isPulled }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickSpreadsheet = useSpreadsheetPicker();
  const { isUndoing, openDialog, dialog } = useImportUndo(result, () => {
    if (navigation.isFocused()) navigation.goBack();
  });
  const { earnedBadges, newPlotNames } = result;

  function openTab(screen: 'Logbook' | 'Analytics'): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen }));
  }

  return (
    <>
      <ScrollContent>
        <View style={styles.heading}>
          <IconTile icon="checkmark" tone="success" size={72} isRound />
          <AppText role="heading" variant="figure" align="center">
            {t('imports.done.title')}
          </AppText>
        </View>
        <ResultHero fileName={fileName} result={result} />
        {!isPulled && (
          <Banner
            tone="warning"
            icon="cloud-download-outline"
            message={t('imports.done.pullDelayed')}
          />
        )}
        <RowGroup>
          {earnedBadges[0] && (
            <ListRow
              leading={<BadgeMedal code={earnedBadges[0].code} isEarned size={44} />}
              title={t('imports.done.badgeCount', { count: earnedBadges.length })}
              subtitle={joinDetails(earnedBadges.map(({ title }) => title))}
              numberOfLines={2}
              onPress={() => navigation.navigate('Achievements')}
            />
          )}
          <ListRow
            leading={<IconTile icon="stats-chart-outline" tone="watering" />}
            title={t('imports.done.analytics')}
            subtitle={t('imports.done.analyticsHint')}
            onPress={() => openTab('Analytics')}
          />
          {newPlotNames.length > 0 && (
            <ListRow
              leading={<IconTile icon="leaf-outline" tone="primary" />}
              title={t('imports.totals.newPlotCount', { count: newPlotNames.length })}
              subtitle={joinDetails(newPlotNames)}
              numberOfLines={2}
              onPress={() => navigation.navigate('PlotList')}
            />
          )}
          <ListRow
            leading={<IconTile icon="folder-open-outline" tone="harvest" />}
            title={t('imports.done.importAnother')}
            onPress={() => void pickSpreadsheet()}
          />
        </RowGroup>
        <RowErrorSection result={result} />
      </ScrollContent>
      <ScreenFooter>
        <ButtonRow>
          {result.id !== null && (
            <Button
              variant="secondary"
              label={t('imports.undo.action')}
              isLoading={isUndoing}
              onPress={openDialog}
            />
          )}
          <Button label={t('imports.done.logbook')} onPress={() => openTab('Logbook')} />
        </ButtonRow>
      </ScreenFooter>
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
});
