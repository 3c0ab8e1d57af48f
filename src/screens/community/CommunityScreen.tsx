import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NewPostButton } from './composer/NewPostButton';
import { PostFeed } from './feed/PostFeed';
import { GroupBrowser } from './groups/GroupBrowser';
import { useJoinedGroups } from './groups/useJoinedGroups';
import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateMessage } from '../../components/StateMessage';
import { TabHeader } from '../../components/TabHeader';
import { spacing } from '../../theme/tokens';

const SECTIONS = ['feed', 'groups'] as const;

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('feed');
  // Keeps the stored copy current, so that the composer has groups to offer without a connection.
  useJoinedGroups();

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Community')}
        actions={
          <>
            <IconButton
              icon="map-outline"
              label={t('community.openMap')}
              onPress={() => navigation.navigate('NearbyMap')}
            />
            <IconButton
              icon="trophy-outline"
              label={t('achievements.title')}
              onPress={() => navigation.navigate('Achievements')}
            />
          </>
        }
      />
      <View style={styles.sections}>
        <SegmentedControl
          label={t('common.tabs.Community')}
          options={SECTIONS.map((value) => ({ value, label: t(`community.${value}.title`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      <View style={styles.content}>
        {section === 'groups' && <GroupBrowser />}
        <View
          collapsable={false}
          aria-hidden={section !== 'feed'}
          style={[StyleSheet.absoluteFill, section !== 'feed' && styles.hidden]}
        >
          <PostFeed
            hasFloatingButton
            emptyState={
              <StateMessage
                illustration={SeedlingImage}
                title={t('community.feed.emptyTitle')}
                message={t('community.feed.emptyMessage')}
                action={{ label: t('community.groups.find'), onPress: () => setSection('groups') }}
              />
            }
          />
          <NewPostButton />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flex: 1 },
  // `display: 'none'` would remove the native list, and its scroll position with it.
  hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
});
