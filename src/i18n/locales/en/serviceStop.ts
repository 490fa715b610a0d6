export const serviceStop = {
  name: 'Service stop',
  start: 'Service stop',
  resume: 'Resume service stop',
  hint: 'No collection: read only the machines that you move. To take a payment, tap Close visit.',
  closed: 'Service stop closed',
};
