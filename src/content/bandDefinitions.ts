import type { BandDefinition } from './definitions';
import { acrossTen } from './sections/acrossTen';
import { animalHomes } from './sections/animalHomes';
import { animalSounds } from './sections/animalSounds';
import { bodyParts } from './sections/bodyParts';
import { colors } from './sections/colors';
import { countAndCompare } from './sections/countAndCompare';
import { countTo10 } from './sections/countTo10';
import { countTo5 } from './sections/countTo5';
import { farmAnimals } from './sections/farmAnimals';
import { feelings } from './sections/feelings';
import { firstLetter } from './sections/firstLetter';
import { firstWords } from './sections/firstWords';
import { fruit } from './sections/fruit';
import { jobs } from './sections/jobs';
import { numbersTo20 } from './sections/numbersTo20';
import { objectSounds } from './sections/objectSounds';
import { oddOneOut } from './sections/oddOneOut';
import { plusAndMinus } from './sections/plusAndMinus';
import { shadows } from './sections/shadows';
import { shapes } from './sections/shapes';
import { soundsAround } from './sections/soundsAround';
import { sumsTo100 } from './sections/sumsTo100';
import { tensAndOnes } from './sections/tensAndOnes';
import { vehicles } from './sections/vehicles';
import { wildAnimals } from './sections/wildAnimals';

/** The bands and their sections, in display order. */
export const bandDefinitions: BandDefinition[] = [
  {
    id: 'age_0',
    label: '0+',
    title: { en: 'Tap and listen', ru: 'Нажми́ и слу́шай' },
    iconId: 'cow',
    minAge: 0,
    kind: 'age',
    sections: [farmAnimals, vehicles, soundsAround],
  },
  {
    id: 'age_1',
    label: '1+',
    title: { en: 'First words', ru: 'Пе́рвые слова́' },
    iconId: 'teddy_bear',
    minAge: 1,
    kind: 'age',
    sections: [firstWords, bodyParts],
  },
  {
    id: 'age_2',
    label: '2+',
    title: { en: 'Whose sound?', ru: 'Чей э́то звук?' },
    iconId: 'drum',
    minAge: 2,
    kind: 'age',
    sections: [animalSounds, objectSounds],
  },
  {
    id: 'age_3',
    label: '3+',
    title: { en: 'Look and find', ru: 'Смотри́ и ищи́' },
    iconId: 'palette',
    minAge: 3,
    kind: 'age',
    sections: [colors, shapes, shadows, fruit, wildAnimals, feelings],
  },
  {
    id: 'age_4',
    label: '4+',
    title: { en: 'Our world', ru: 'Наш мир' },
    iconId: 'firefighter',
    minAge: 4,
    kind: 'age',
    sections: [countTo5, jobs, animalHomes],
  },
  {
    id: 'age_5',
    label: '5+',
    title: { en: 'Ready for school', ru: 'Ско́ро в шко́лу' },
    iconId: 'owl',
    minAge: 5,
    kind: 'age',
    sections: [oddOneOut, countTo10, firstLetter],
  },
  {
    id: 'math_10',
    label: '10',
    title: { en: 'Math to 10', ru: 'Счёт до 10' },
    spokenTitle: { en: 'Math to ten', ru: 'Счёт до десяти́' },
    iconId: 'math_10',
    minAge: 4,
    kind: 'math',
    sections: [countAndCompare, plusAndMinus],
  },
  {
    id: 'math_20',
    label: '20',
    title: { en: 'Math to 20', ru: 'Счёт до 20' },
    spokenTitle: { en: 'Math to twenty', ru: 'Счёт до двадцати́' },
    iconId: 'math_20',
    minAge: 5,
    kind: 'math',
    sections: [numbersTo20, acrossTen],
  },
  {
    id: 'math_100',
    label: '100',
    title: { en: 'Math to 100', ru: 'Счёт до 100' },
    spokenTitle: { en: 'Math to one hundred', ru: 'Счёт до ста' },
    iconId: 'math_100',
    minAge: 5,
    kind: 'math',
    sections: [tensAndOnes, sumsTo100],
  },
];
