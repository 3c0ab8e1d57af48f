import { ModerationScreen } from './ModerationScreen';

export const moderationScreens = {
  Moderation: ModerationScreen,
};
