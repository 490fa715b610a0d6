export const privacy = {
  title: 'Privacy',
  subtitle: 'What this app records',
  summary: 'The app sends data only to your company’s office. It has no advertising and no analytics.',
  section: { recorded: 'What and why', storage: 'Where it is kept' },
  location: {
    title: 'Location',
    text: 'Read once when you start a visit, to show that it took place at the venue. You are never tracked in between. If you refuse, the visit starts without it.',
  },
  identity: {
    title: 'Your name',
    text: 'Stored with each visit and printed on its receipt, so that the office and the venue know who collected.',
  },
  deviceId: {
    title: 'Device id',
    text: 'A random code that the app creates and sends at sign-in. It gives this phone its own receipt numbers, and lets the office block the phone if it is lost.',
  },
  photos: {
    title: 'Photos',
    text: 'The ones you take of meters and expenses, as proof of what you entered. The app cannot see your gallery.',
  },
  signature: {
    title: 'Manager’s signature',
    text: 'Only if the manager signs on the screen. It is stored with the visit and printed on its receipt.',
  },
  phone: {
    title: 'On this phone',
    text: 'Visits stay here, also after you sign out. Their photos are deleted once the office has had them for 90 days.',
  },
  office: {
    title: 'At the office',
    text: 'Your company keeps the visits on its own server. Ask the office to see or correct what it holds about you.',
  },
};
