import type { Localized } from '../config/languages';

/** The one source of the policy: the app shows it, and `npm run privacy:export` writes it as HTML. */
export const privacyPolicy: { heading: Localized; body: Localized }[] = [
  {
    heading: { en: 'We collect nothing', ru: 'Мы не собираем данные' },
    body: {
      en: 'Tuki Cards has no ads, no analytics and no accounts. It sends us nothing about you or your child, and every game works without the internet.',
      ru: 'В «Карточках Туки» нет рекламы, аналитики и учётных записей. Приложение не передаёт нам никаких сведений о вас и вашем ребёнке, а все игры работают без интернета.',
    },
  },
  {
    heading: { en: 'What your device stores', ru: 'Что хранится на устройстве' },
    body: {
      en: 'The app saves your child’s progress, stickers and daily play time, your settings, the offer codes you enter and a record of your purchase. All of it is kept on your device, not on a server.',
      ru: 'Приложение сохраняет прогресс ребёнка, наклейки, время игры по дням, настройки, введённые промокоды и отметку о покупке. Всё это хранится на вашем устройстве, а не на сервере.',
    },
  },
  {
    heading: { en: 'Your voice recordings', ru: 'Записи вашего голоса' },
    body: {
      en: 'The microphone is on only while you record the name of a card. Recordings never leave your device and are not included in backups.',
      ru: 'Микрофон включается, только когда вы записываете название карточки. Записи никуда не отправляются и не попадают в резервные копии.',
    },
  },
  {
    heading: { en: 'Purchases', ru: 'Покупки' },
    body: {
      en: 'The App Store or Google Play handles payment under its own privacy policy. The app contacts the store to show the price, to make or restore a purchase, and to check whether you own the full version. We never see your card details.',
      ru: 'Оплату проводит App Store или Google Play по своим правилам конфиденциальности. Приложение обращается к магазину, чтобы показать цену, оформить или восстановить покупку и проверить, куплена ли полная версия. Данных вашей карты мы не видим.',
    },
  },
  {
    heading: { en: 'Deleting your data', ru: 'Как удалить данные' },
    body: {
      en: 'In Settings you can reset progress and delete any recording. Deleting the app removes everything it saved. A purchase made in the store can be restored later.',
      ru: 'В настройках можно сбросить прогресс и удалить любую запись. Если удалить приложение, вместе с ним удалятся все его данные. Покупку, сделанную в магазине, можно будет восстановить.',
    },
  },
];
