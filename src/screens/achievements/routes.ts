import { AchievementsScreen } from './AchievementsScreen';

export const achievementScreens = {
  Achievements: AchievementsScreen,
};
