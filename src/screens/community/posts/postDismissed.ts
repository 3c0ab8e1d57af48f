import { createAction } from '@reduxjs/toolkit';

/** From the menu of the post with this id, the user has deleted it or blocked its author. */
export const postDismissed = createAction<string>('posts/postDismissed');
