import type { SubjectName } from './subjects';

export type Lesson = [title: string, objective: string, mainTask: string, bookTitle?: string];

// prettier-ignore
export const LESSONS_BY_SUBJECT: Record<SubjectName, Lesson[]> = {
  English: [
    ['Friendship in chapter 5', 'Find evidence of how a character feels', 'Pairs mark three lines that show Wilbur changing, and explain each in the margin.', 'Charlotte’s Web'],
    ['Describing a setting', 'Use expanded noun phrases', 'Write one paragraph about the barn using all five senses.', 'Charlotte’s Web'],
    ['Speech punctuation', 'Punctuate direct speech', 'Turn a comic strip into six lines of dialogue.', 'El Deafo'],
    ['Inventing words', 'Work out meaning from context', 'Define five made-up words, then invent two more for a class dictionary.', 'The BFG'],
    ['A letter to the head', 'Persuade with reasons and examples', 'Plan three reasons, then draft the opening of a formal letter.', 'Matilda'],
    ['Poems read aloud', 'Perform with pace and expression', 'Groups rehearse one poem and mark where to pause.', 'Where the Sidewalk Ends'],
    ['Editing our drafts', 'Improve a draft for clarity', 'Swap drafts and use the checklist to suggest two changes.'],
  ],
  Maths: [
    ['Equivalent fractions', 'Recognise fractions of equal value', 'Fold paper strips into halves, quarters and eighths to build a fraction wall.'],
    ['Adding fractions', 'Add fractions with the same denominator', 'Solve pizza problems with bar models, then write one for a partner.'],
    ['Fractions of an amount', 'Find a unit fraction of a quantity', 'Share 24 counters in as many equal ways as possible and record each.'],
    ['How big is a million?', 'Read and order large numbers', 'Place number cards on a line across the classroom.', 'How Much Is a Million?'],
    ['Clever counting', 'Group objects to multiply quickly', 'Solve three picture riddles and compare strategies.', 'The Grapes of Math'],
    ['Measuring perimeter', 'Calculate the perimeter of a rectangle', 'Measure five classroom objects and check a partner’s totals.'],
  ],
  Science: [
    ['The water cycle', 'Explain evaporation and condensation', 'Make a water cycle in a bag, tape it to the window and predict the result.'],
    ['How seeds travel', 'Compare ways in which seeds spread', 'Sort real seeds by wind, water and animal, then test a paper spinner.', 'From Seed to Plant'],
    ['Asking testable questions', 'Plan a fair test', 'Choose one thing to change and one to measure in a melting race.', 'Ada Twist, Scientist'],
    ['Food chains', 'Name producers, predators and prey', 'Build a woodland food web with cards and wool.', 'The Lorax'],
  ],
  History: [
    ['Life in a Roman town', 'Describe daily life from evidence', 'Groups study one artefact each and place it on a map of the town.'],
    ['Why the Romans built roads', 'Explain a cause and its effects', 'Plan a route between two forts and justify it.'],
    ['Evacuees’ letters', 'Compare two primary sources', 'Read two letters and list what each tells us and leaves out.', 'Goodnight Mister Tom'],
  ],
  Art: [
    ['Warm and cool colours', 'Mix warm and cool tones', 'Paint the same landscape twice, at sunrise and at midnight.', 'Katie and the Sunflowers'],
    ['Start with a dot', 'Develop a picture from one mark', 'Make six small studies, then enlarge the favourite.', 'The Dot'],
    ['Printing patterns', 'Make a repeating pattern', 'Cut a foam tile and print it in a grid, turning it each time.'],
  ],
  Music: [
    ['Rhythm patterns', 'Clap and write a four-beat rhythm', 'Compose a two-bar pattern and teach it to another pair.'],
    ['Meet the orchestra', 'Name the instrument families', 'Listen to five clips and move to the right family’s corner.', 'Zin! Zin! Zin! A Violin'],
  ],
  Geography: [
    ['From source to sea', 'Name the parts of a river', 'Shape a river in the sand tray and label it with flags.', 'Journey to the River Sea'],
    ['Reading grid references', 'Use four-figure grid references', 'Follow a trail of clues across the local map.'],
  ],
};

export function buildLessonSections(
  [, objective, mainTask]: Lesson,
  durationMin: number,
): {
  objectives: string;
  activities: string;
  assessment: string;
} {
  return {
    objectives: `<ul><li><p>${objective}</p></li><li><p>Explain their thinking to a partner</p></li></ul>`,
    activities:
      '<h3>Warm-up (5 min)</h3><p>Three quick questions from last lesson on mini whiteboards.</p>' +
      `<h3>Main task (${durationMin - 10} min)</h3><p>${mainTask}</p>` +
      '<h3>Review (5 min)</h3><p>Two pupils share their work, and the class names one strength.</p>',
    assessment:
      '<p><strong>Exit ticket:</strong> one sentence on what I can do now. Note who needs <em>more practice</em>.</p>',
  };
}
