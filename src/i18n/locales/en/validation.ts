export const validation = {
  required: 'Fill in this field',
  tooLong: 'This text is too long',
  adjustmentReasonRequired: 'Give a reason for changing the residual debt',
  officeAddress: {
    invalid: 'Enter an address like office.example.com',
    insecure: 'Use a secure address, starting with https://',
  },
  machineRequired: 'Choose a machine',
  venueRequired: 'Choose a venue',
  faultRequired: 'Describe the fault',
  quantitiesRequired: 'Enter the notes and coins, or choose Total to keep the amount you typed',
  amount: {
    required: 'Enter an amount',
    invalid: 'Use digits only, like 18.50',
    negative: 'Enter 0 or more',
    ambiguous: 'Use at most 2 decimals, like 18.50, and write thousands like 1000',
    tooManyDecimals: 'Use at most 2 decimals, like 18.50',
    tooLarge: 'The largest amount is 999,999,999.99',
  },
};
