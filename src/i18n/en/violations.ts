export const violations = {
  valueRequired: 'Enter a value',
  invalidNumber: 'Enter a number',
  invalidDuration: 'Enter a time such as 7:30 or 0:47:30',
  invalidRating: 'Choose a rating from 1 to 5',
  invalidOption: 'Choose one of the options',
  outOfRange: {
    between: 'Enter a value between {{min}} and {{max}}',
    atLeast: 'Enter a value of {{min}} or more',
    atMost: 'Enter a value of {{max}} or less',
  },
  nameRequired: 'Enter a name',
  nameTaken: 'This name is already in use',
  textTooLong: 'Use {{maxLength}} characters or fewer',
  futureTime: 'Choose a time that isn’t in the future',
  recordMissing: 'This has been deleted',
  parameterLimit: 'The free version tracks up to 10 parameters. Archive one, or get Pro.',
};
