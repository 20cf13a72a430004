import { setFilterYear, toRecordsQuery, toYearLimits } from '~/lib/recordFilter';

const YEAR_RANGE = { from: 2000, to: 2020 };

it('sends no years for the full range, so that undated records still count', () => {
  const filter = { fromYearText: '2000', toYearText: '2020', months: [5] };

  expect(toRecordsQuery(filter, YEAR_RANGE)).toEqual({ months: [5] });
});

it('ignores a year that is still being typed', () => {
  expect(toRecordsQuery({ fromYearText: '20', months: [] }, YEAR_RANGE)).toBeUndefined();
});

it('moves the last year when the first year passes it', () => {
  const filter = setFilterYear(
    { toYearText: '2005', months: [] },
    'fromYearText',
    '2010',
    toYearLimits(YEAR_RANGE),
  );

  expect(toRecordsQuery(filter, YEAR_RANGE)).toEqual({ year_from: 2010, year_to: 2010 });
});
