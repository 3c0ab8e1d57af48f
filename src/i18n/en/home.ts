export const home = {
  greetings: {
    welcome: 'Welcome',
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  firstPlot: {
    title: 'Where do you grow?',
    message: 'A bed, a tunnel or a whole field. A name and an area are enough to start.',
    action: 'Add your first plot',
  },
  links: { plots: 'Plots', map: 'Map', achievements: 'Achievements' },
  import: { title: 'Already keep a spreadsheet?', subtitle: 'Bring in your past seasons' },
  community: { title: 'Meet growers in {{region}}', subtitle: 'See what they are sowing now' },
  logAgain: 'Log again',
  shortcuts: {
    sowing: 'Sow {{subject}}',
    harvest: 'Harvest {{subject}}',
    watering: 'Water {{subject}}',
    fertilizing: 'Fertilize {{subject}}',
    treatment: 'Treat {{subject}}',
    maintenance: 'Tend {{subject}}',
  },
  recentActivity: 'Recent activity',
  firstActivity: {
    title: 'Your plot is ready',
    message: 'Sown, watered or picked something? Logging it takes a few seconds.',
    action: 'Log your first activity',
  },
};
