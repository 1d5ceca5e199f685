import { parseExpiryInput, parseQuantityInput } from './materialInput';

test.each([
  '2028-02-29',
  ' 2028/2/29 ',
  '20280229',
  '29 Feb 2028',
  '2028-02',
  '02/2028',
  'FEBRUARY 2028',
])('the expiry "%s" is 29 February 2028', text => {
  expect(parseExpiryInput(text)).toBe('2028-02-29');
});

test.each(['03/04/2028', '03/28', '2027-02-29', 'soon'])(
  'the ambiguous or invalid expiry "%s" is rejected',
  text => {
    expect(parseExpiryInput(text)).toBeNull();
  },
);

test.each(['0.5', '0,5', ' .5 ', '0,500'])('the quantity "%s" is 0.5', text => {
  expect(parseQuantityInput(text)).toBe(0.5);
});

test.each(['1,000', '1e3', '-1', '2 mL', ''])(
  'the ambiguous or invalid quantity "%s" is rejected',
  text => {
    expect(parseQuantityInput(text)).toBeNaN();
  },
);
