import type { ClassName } from './classes';
import type { SubjectName } from './subjects';

interface BookGroup {
  /** Null for the books of the school library. */
  className: ClassName | null;
  subjectName: SubjectName;
  books: [title: string, author: string, isbn?: string][];
}

export const BOOK_GROUPS: BookGroup[] = [
  {
    className: '1A',
    subjectName: 'English',
    books: [
      ['The Very Hungry Caterpillar', 'Eric Carle', '9780399226908'],
      ['Where the Wild Things Are', 'Maurice Sendak', '9780064431781'],
      ['Goodnight Moon', 'Margaret Wise Brown', '9780064430173'],
      ['The Gruffalo', 'Julia Donaldson', '9780333710937'],
      ['The Snowy Day', 'Ezra Jack Keats', '9780140501827'],
      ['Corduroy', 'Don Freeman', '9780140501735'],
      ['Brown Bear, Brown Bear, What Do You See?', 'Bill Martin Jr.', '9780805047905'],
      ['The Tiger Who Came to Tea', 'Judith Kerr'],
      ['We’re Going on a Bear Hunt', 'Michael Rosen'],
    ],
  },
  {
    className: '2A',
    subjectName: 'English',
    books: [
      ['Frog and Toad Are Friends', 'Arnold Lobel', '9780064440202'],
      ['The Cat in the Hat', 'Dr. Seuss', '9780394800011'],
      ['Green Eggs and Ham', 'Dr. Seuss', '9780394800165'],
      ['The Giving Tree', 'Shel Silverstein', '9780060256654'],
      ['Last Stop on Market Street', 'Matt de la Peña', '9780399257742'],
      ['Owl Moon', 'Jane Yolen', '9780399214578'],
      ['Flat Stanley', 'Jeff Brown'],
      ['The Owl Who Was Afraid of the Dark', 'Jill Tomlinson'],
    ],
  },
  {
    className: '3A',
    subjectName: 'English',
    books: [
      ['Fantastic Mr. Fox', 'Roald Dahl', '9780142410349'],
      ['James and the Giant Peach', 'Roald Dahl', '9780142410363'],
      ['Stuart Little', 'E. B. White', '9780064400565'],
      ['Sarah, Plain and Tall', 'Patricia MacLachlan', '9780064402057'],
      ['Frindle', 'Andrew Clements', '9780689818769'],
      ['Where the Sidewalk Ends', 'Shel Silverstein', '9780060256678'],
      ['A Bear Called Paddington', 'Michael Bond'],
      ['Pippi Longstocking', 'Astrid Lindgren'],
      ['The Iron Man', 'Ted Hughes'],
    ],
  },
  {
    className: '3A',
    subjectName: 'Art',
    books: [
      ['The Dot', 'Peter H. Reynolds', '9780763619619'],
      ['The Day the Crayons Quit', 'Drew Daywalt', '9780399255373'],
      ['Katie and the Sunflowers', 'James Mayhew'],
    ],
  },
  {
    className: '4B',
    subjectName: 'English',
    books: [
      ['Charlotte’s Web', 'E. B. White', '9780064400558'],
      ['Matilda', 'Roald Dahl', '9780142410370'],
      ['The BFG', 'Roald Dahl', '9780142410387'],
      ['Because of Winn-Dixie', 'Kate DiCamillo', '9780763680862'],
      ['The Tale of Despereaux', 'Kate DiCamillo', '9780763680893'],
      ['The One and Only Ivan', 'Katherine Applegate', '9780061992278'],
      ['The Lion, the Witch and the Wardrobe', 'C. S. Lewis', '9780064404990'],
      ['El Deafo', 'Cece Bell', '9781419712173'],
      ['The Boy at the Back of the Class', 'Onjali Q. Raúf'],
      ['Varjak Paw', 'S. F. Said'],
      ['How to Train Your Dragon', 'Cressida Cowell'],
    ],
  },
  {
    className: '4B',
    subjectName: 'Science',
    books: [
      ['The Wild Robot', 'Peter Brown', '9780316381994'],
      ['Ada Twist, Scientist', 'Andrea Beaty', '9781419721373'],
      ['Rosie Revere, Engineer', 'Andrea Beaty', '9781419708459'],
      ['The Lorax', 'Dr. Seuss', '9780394823379'],
      ['The Magic School Bus Inside the Human Body', 'Joanna Cole'],
      ['From Seed to Plant', 'Gail Gibbons'],
    ],
  },
  {
    className: '4B',
    subjectName: 'Maths',
    books: [
      ['The Phantom Tollbooth', 'Norton Juster', '9780394820378'],
      ['How Much Is a Million?', 'David M. Schwartz'],
      ['The Grapes of Math', 'Greg Tang'],
      ['Sir Cumference and the First Round Table', 'Cindy Neuschwander'],
    ],
  },
  {
    className: '5A',
    subjectName: 'English',
    books: [
      ['Wonder', 'R. J. Palacio', '9780375869020'],
      ['Holes', 'Louis Sachar', '9780440414803'],
      ['Bridge to Terabithia', 'Katherine Paterson', '9780064401845'],
      ['Tuck Everlasting', 'Natalie Babbitt', '9780312369811'],
      ['Hatchet', 'Gary Paulsen', '9781416936473'],
      ['Kensuke’s Kingdom', 'Michael Morpurgo'],
    ],
  },
  {
    className: '5A',
    subjectName: 'History',
    books: [
      ['Number the Stars', 'Lois Lowry', '9780547577098'],
      ['Esperanza Rising', 'Pam Muñoz Ryan', '9780439120425'],
      ['Goodnight Mister Tom', 'Michelle Magorian'],
      ['War Horse', 'Michael Morpurgo'],
    ],
  },
  {
    className: '6A',
    subjectName: 'English',
    books: [
      ['A Wrinkle in Time', 'Madeleine L’Engle', '9780312367541'],
      ['The Giver', 'Lois Lowry', '9780544336261'],
      ['Brown Girl Dreaming', 'Jacqueline Woodson', '9780147515827'],
      ['New Kid', 'Jerry Craft', '9780062691194'],
      ['Coraline', 'Neil Gaiman', '9780380807345'],
      ['Skellig', 'David Almond'],
    ],
  },
  {
    className: '6A',
    subjectName: 'Geography',
    books: [
      ['A Long Walk to Water', 'Linda Sue Park', '9780547577319'],
      ['Journey to the River Sea', 'Eva Ibbotson'],
      ['The Explorer', 'Katherine Rundell'],
    ],
  },
  {
    className: null,
    subjectName: 'English',
    books: [
      ['Harry Potter and the Philosopher’s Stone', 'J. K. Rowling', '9780747532699'],
      ['The Hobbit', 'J. R. R. Tolkien', '9780547928227'],
      ['The Lightning Thief', 'Rick Riordan', '9780786838653'],
      ['Charlie and the Chocolate Factory', 'Roald Dahl', '9780142410318'],
      ['The Secret Garden', 'Frances Hodgson Burnett'],
      ['Anne of Green Gables', 'L. M. Montgomery'],
      ['The Wind in the Willows', 'Kenneth Grahame'],
      ['From the Mixed-Up Files of Mrs. Basil E. Frankweiler', 'E. L. Konigsburg'],
    ],
  },
  {
    className: null,
    subjectName: 'Music',
    books: [
      ['Zin! Zin! Zin! A Violin', 'Lloyd Moss'],
      ['Trombone Shorty', 'Troy Andrews'],
    ],
  },
];
