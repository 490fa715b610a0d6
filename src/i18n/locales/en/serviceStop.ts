export const serviceStop = {
  name: 'Service stop',
  start: 'Service stop',
  resume: 'Resume service stop',
  closed: 'Service stop closed',
};
