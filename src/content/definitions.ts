import type { Localized } from '../config/languages';
import type { Band, Card } from './types';

/** A card without the fields that the catalog derives from its section. */
export type CardDefinition<Variant extends Card = Card> = Variant extends Card
  ? Omit<Variant, 'id' | 'sectionId' | 'order' | 'imageAsset'> & {
      /** The card id is `<sectionId>_<idSuffix>`. Stored progress refers to it. */
      idSuffix: string;
      /** Defaults to the section's icon. */
      imageAsset?: string;
    }
  : never;

export interface TitledDefinition {
  id: string;
  title: Localized;
  /** The narration of a `title` that contains digits, with the numbers spelled out. */
  spokenTitle?: Localized;
  iconId: string;
}

export interface SectionDefinition extends TitledDefinition {
  cards: CardDefinition[];
}

export interface BandDefinition extends TitledDefinition {
  id: Band['id'];
  label: string;
  minAge: number;
  kind: Band['kind'];
  sections: SectionDefinition[];
}
