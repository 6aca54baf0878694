/** The wording of an outcome card. A `success` expires; the others wait for the user. */
export interface OutcomeText {
  readonly tone: 'success' | 'notice' | 'failure';
  readonly title: string;
  readonly message?: string;
}
