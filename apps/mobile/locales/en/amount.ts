export const amount = {
  label: 'Amount',
  range: 'From %{minimum} to %{maximum}',
  invalid: 'Enter whole pesos, such as 85,500.',
  belowMinimum: 'The minimum is %{amount}.',
  aboveMaximum: 'The maximum is %{amount}.',
};
