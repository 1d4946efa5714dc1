import { joinPhoneNumbers } from '../../src/formatting/join-phone-numbers';

it.each(['082 555 0147', '0800 11 77 85', '+27 82 555 0147', '+44 7911 123456'])(
  'joins the digit groups of %s',
  (number) => {
    expect(joinPhoneNumbers(`Call ${number} now`)).toBe(`Call ${number.replaceAll(' ', '\u00A0')} now`);
  },
);

it('joins a prefix to a short number', () => {
  expect(joinPhoneNumbers('u-112 noma ku-10111.')).toBe('u-\u2060112 noma ku-\u206010111.');
});

it('lets a grouped number move to the line after its prefix', () => {
  expect(joinPhoneNumbers('ku-0800 428 428')).toBe('ku-0800\u00A0428\u00A0428');
});

it.each(['112 or 10111', '08 Jan 2027 09:00', '01234567 89012345'])('leaves %s unchanged', (text) => {
  expect(joinPhoneNumbers(text)).toBe(text);
});
