import { createRiddleCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const jobs: SectionDefinition = {
  id: 'jobs',
  title: { en: 'Jobs', ru: 'Профе́ссии' },
  iconId: 'cook',
  cards: [
    createRiddleCard({
      wordId: 'firefighter',
      distractorIds: ['cook', 'artist'],
      prompt: { en: 'Who puts out fires?', ru: 'Кто ту́шит пожа́ры?' },
    }),
    createRiddleCard({
      wordId: 'doctor',
      distractorIds: ['builder', 'singer'],
      prompt: { en: 'Who helps us when we are sick?', ru: 'Кто ле́чит люде́й?' },
    }),
    createRiddleCard({
      wordId: 'cook',
      distractorIds: ['pilot', 'mechanic'],
      prompt: { en: 'Who makes food in a restaurant?', ru: 'Кто гото́вит еду́ в рестора́не?' },
    }),
    createRiddleCard({
      wordId: 'builder',
      distractorIds: ['doctor', 'singer'],
      prompt: { en: 'Who builds houses?', ru: 'Кто стро́ит дома́?' },
    }),
    createRiddleCard({
      wordId: 'teacher',
      distractorIds: ['astronaut', 'farmer'],
      prompt: { en: 'Who teaches children at school?', ru: 'Кто у́чит дете́й в шко́ле?' },
    }),
    createRiddleCard({
      wordId: 'pilot',
      distractorIds: ['cook', 'farmer'],
      prompt: { en: 'Who flies an airplane?', ru: 'Кто управля́ет самолётом?' },
    }),
    createRiddleCard({
      wordId: 'artist',
      distractorIds: ['firefighter', 'doctor', 'police_officer'],
      prompt: { en: 'Who paints pictures?', ru: 'Кто рису́ет карти́ны?' },
    }),
    createRiddleCard({
      wordId: 'astronaut',
      distractorIds: ['teacher', 'builder', 'cook'],
      prompt: { en: 'Who flies into space?', ru: 'Кто лета́ет в ко́смос?' },
    }),
    createRiddleCard({
      wordId: 'farmer',
      distractorIds: ['pilot', 'mechanic', 'singer'],
      prompt: { en: 'Who grows vegetables?', ru: 'Кто выра́щивает о́вощи?' },
    }),
    createRiddleCard({
      wordId: 'police_officer',
      distractorIds: ['artist', 'cook', 'farmer'],
      prompt: { en: 'Who keeps our streets safe?', ru: 'Кто следи́т за поря́дком?' },
    }),
    createRiddleCard({
      wordId: 'singer',
      distractorIds: ['doctor', 'firefighter', 'astronaut'],
      prompt: { en: 'Who sings on stage?', ru: 'Кто поёт на сце́не?' },
    }),
    createRiddleCard({
      wordId: 'mechanic',
      distractorIds: ['teacher', 'artist', 'doctor'],
      prompt: { en: 'Who fixes cars?', ru: 'Кто чи́нит маши́ны?' },
    }),
  ],
};
