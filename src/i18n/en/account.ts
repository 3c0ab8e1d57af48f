export const account = {
  export: {
    preparing: 'Preparing your file…',
    downloading: 'Downloading…',
    percent: '{{percent}}%',
  },
};
