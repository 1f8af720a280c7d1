import type { Localized } from '../../config/languages';

export const vehicleNames = {
  airplane: { en: 'Airplane', ru: 'Самолёт' },
  ambulance: { en: 'Ambulance', ru: 'Ско́рая по́мощь' },
  bicycle: { en: 'Bicycle', ru: 'Велосипе́д' },
  bus: { en: 'Bus', ru: 'Авто́бус' },
  car: { en: 'Car', ru: 'Маши́на' },
  fire_engine: { en: 'Fire engine', ru: 'Пожа́рная маши́на' },
  helicopter: { en: 'Helicopter', ru: 'Вертолёт' },
  motorcycle: { en: 'Motorcycle', ru: 'Мотоци́кл' },
  police_car: { en: 'Police car', ru: 'Полице́йская маши́на' },
  rocket: { en: 'Rocket', ru: 'Раке́та' },
  ship: { en: 'Ship', ru: 'Кора́бль' },
  steam_train: { en: 'Steam train', ru: 'Парово́з' },
  train: { en: 'Train', ru: 'По́езд' },
  truck: { en: 'Truck', ru: 'Грузови́к' },
} satisfies Record<string, Localized>;
