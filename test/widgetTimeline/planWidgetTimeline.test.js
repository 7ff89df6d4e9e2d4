import { createSummary } from '../../src/drawing/createSummary';
import { planWidgetTimeline } from '../../src/widgetTimeline/planWidgetTimeline';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';

function createJanuarySummary(dayOfMonth, blot = { blotNumber: 365 + dayOfMonth }) {
  return createSummary(createDrawingFixture({ blot, creationDate: new Date(2027, 0, dayOfMonth) }));
}

function createWidgetPlan(summaries = [], hasThumbnail = () => true) {
  return planWidgetTimeline({ todayKey: '2027-01-07', summaries, hasThumbnail });
}

test('plans today and the next 14 days', () => {
  const blotNumbers = createWidgetPlan().flatMap(({ blotNumber }) => blotNumber ?? []);

  expect(blotNumbers).toEqual(Array.from({ length: 15 }, (_, index) => 372 + index));
});

test('ends in an entry without a number or an image', () => {
  const { dayKey, title, imagePath } = createWidgetPlan().at(-1);

  expect([dayKey, title, imagePath]).toEqual(['2027-01-22', 'Blotling', undefined]);
});

test("shows the drawing of today's blot on today only", () => {
  const summary = createJanuarySummary(7);

  const [today, tomorrow] = createWidgetPlan([summary]);

  expect([today.drawingId, tomorrow.drawingId]).toEqual([summary.id, undefined]);
});

test("shows today's blot when today's drawing is of another blot", () => {
  const [today] = createWidgetPlan([createJanuarySummary(7, { randomSeed: 'R-7K2Q9' })]);

  expect(today).toMatchObject({ imagePath: 'images/blot-372.png', streakText: '1-day streak' });
});

test('shows the blot until the drawing has a thumbnail', () => {
  const [today] = createWidgetPlan([createJanuarySummary(7)], () => false);

  expect(today.imagePath).toBe('images/blot-372.png');
});

test('replaces the streak with an invitation after a missed day', () => {
  const plan = createWidgetPlan([createJanuarySummary(7), createJanuarySummary(6)]);

  expect(plan.slice(0, 3).map(({ streakText }) => streakText)).toEqual([
    '2-day streak',
    '2-day streak',
    'What do you see?',
  ]);
});

test("marks the drawn days of the entry's own week", () => {
  const plan = createWidgetPlan([
    createJanuarySummary(6),
    createJanuarySummary(4),
    createJanuarySummary(3),
  ]);
  const formatWeek = ({ weekDays }) =>
    weekDays.map((day) => (day.isMarked ? day.initial : '-')).join('');

  expect([formatWeek(plan[0]), formatWeek(plan[4])]).toEqual(['M-W----', '-------']);
});
