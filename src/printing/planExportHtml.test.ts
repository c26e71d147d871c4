import { buildPlanView } from '../../test/planBuilders';
import { type PlanView, sortPlanViews } from '../domain/plans/planView';
import { buildPlanExportHtml } from './planExportHtml';

function buildHtml(views: PlanView[]): string {
  return buildPlanExportHtml({
    schoolName: 'Riverside Primary',
    range: { start: '2027-01-11', end: '2027-01-15' },
    views: sortPlanViews(views),
    findBook: id => (id === 'matilda' ? { title: 'Matilda', author: 'Roald Dahl' } : undefined),
    paperSize: 'A4',
    fonts: { fontFaceCss: '' },
  });
}

describe('buildPlanExportHtml', () => {
  it('orders plans by subject, then class, then date', () => {
    const html = buildHtml([
      buildPlanView({ title: 'Plan 4', subjectId: 'Maths', classId: '3A' }),
      buildPlanView({ title: 'Plan 3', subjectId: 'Art', classId: '10A' }),
      buildPlanView({ title: 'Plan 2', subjectId: 'Art', classId: '4B', date: '2027-01-14' }),
      buildPlanView({ title: 'Plan 1', subjectId: 'Art', classId: '4B', date: '2027-01-12' }),
    ]);

    expect(html.match(/Plan \d/g)).toEqual(['Plan 1', 'Plan 2', 'Plan 3', 'Plan 4']);
  });

  it('prints markup in a title as text', () => {
    expect(buildHtml([buildPlanView({ title: '<b>Tom</b>' })])).toContain('&lt;b&gt;Tom&lt;/b&gt;');
  });

  it('removes scripts, event handlers and images from rich text', () => {
    const objectives = '<p onclick="a()">Aim<script>a()</script><img src="https://a.example"></p>';

    expect(buildHtml([buildPlanView({ objectives })])).toContain('"rich-text"><p>Aim</p></div>');
  });

  it('lists the linked books that still exist', () => {
    const html = buildHtml([buildPlanView({ bookIds: ['deleted', 'matilda'] })]);

    expect(html).toContain('"rich-text"><p>Matilda, by Roald Dahl</p></div>');
  });

  it('leaves out an empty section', () => {
    expect(buildHtml([buildPlanView({ assessment: '<p></p>' })])).not.toContain('Assessment');
  });

  it('lets only a long plan break across pages', () => {
    const longPlan = buildPlanView({ activities: '<p>Step</p>'.repeat(40) });

    expect(buildHtml([buildPlanView(), longPlan]).match(/class="unbroken"/g)).toHaveLength(1);
  });
});
