/** Decorative colors of medals, progress rings and confetti, the same in both themes. */
export const awardColors = {
  gold: '#F7C04A',
  translucentWhite: 'rgba(255, 255, 255, 0.22)',
  translucentBlack: 'rgba(0, 0, 0, 0.22)',
  confetti: ['#F7C04A', '#FF8A65', '#4FC3F7', '#9CDB7E', '#F48FB1'],
} as const;
