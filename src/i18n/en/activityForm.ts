export const activityForm = {};
