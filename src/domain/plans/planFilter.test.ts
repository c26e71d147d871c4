import { buildPlanView } from '../../../test/planBuilders';
import { filterPlanViews } from './planFilter';

const VIEWS = [
  buildPlanView({ title: 'Fractions', activities: '<p><strong>Café</strong> prices</p>' }),
  buildPlanView({ title: 'Rivers', classId: '3A', subjectId: 'Geography' }),
];

describe('filterPlanViews', () => {
  it.each([
    [{}, ['Fractions', 'Rivers']],
    [{ classIds: ['3A'] }, ['Rivers']],
    [{ classIds: ['3A'], subjectIds: ['Maths'] }, []],
    [{ query: 'cafe maths' }, ['Fractions']],
    [{ query: 'strong' }, []],
  ])('with %j keeps %j', (filter, expectedTitles) => {
    const views = filterPlanViews(VIEWS, { classIds: [], subjectIds: [], ...filter });

    expect(views.map(({ plan }) => plan.title)).toEqual(expectedTitles);
  });
});
