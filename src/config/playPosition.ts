/** A card that is being played, or that play resumes at. */
export interface PlayPosition {
  sectionId: string;
  cardIndex: number;
}
