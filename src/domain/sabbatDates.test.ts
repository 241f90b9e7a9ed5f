import { format } from 'date-fns/format';
import { setTimeZone } from '../../test/support/timeZone';
import { getNextSabbatDate, getSabbatDate } from './sabbatDates';

const formatDay = date => format(date, 'yyyy-MM-dd');

describe('getSabbatDate', () => {
  it.each([
    ['yule', '2027-12-22', '2027-06-21'],
    ['imbolc', '2027-02-01', '2027-08-01'],
    ['ostara', '2027-03-20', '2027-09-23'],
    ['beltane', '2027-05-01', '2027-10-31'],
    ['litha', '2027-06-21', '2027-12-22'],
    ['lughnasadh', '2027-08-01', '2027-02-01'],
    ['mabon', '2027-09-23', '2027-03-20'],
    ['samhain', '2027-10-31', '2027-05-01'],
  ])(
    'puts %s on %s in the north and %s in the south',
    (sabbat, northern, southern) => {
      expect(formatDay(getSabbatDate(sabbat, 2027, 'northern'))).toBe(northern);
      expect(formatDay(getSabbatDate(sabbat, 2027, 'southern'))).toBe(southern);
    },
  );

  // The December solstice of 2027 is on the 22nd at 02:42 UTC.
  it('puts a solstice on its local day', () => {
    setTimeZone('America/New_York');
    expect(getSabbatDate('yule', 2027, 'northern')).toEqual(
      new Date(2027, 11, 21),
    );
  });
});

describe('getNextSabbatDate', () => {
  it('returns the current day until it ends', () => {
    const start = new Date(2027, 9, 31, 23, 59);
    expect(formatDay(getNextSabbatDate('samhain', start, 'northern'))).toBe(
      '2027-10-31',
    );
  });

  it('moves to the next year on the following day', () => {
    const start = new Date(2027, 11, 23);
    expect(formatDay(getNextSabbatDate('yule', start, 'northern'))).toBe(
      '2028-12-21',
    );
  });
});
