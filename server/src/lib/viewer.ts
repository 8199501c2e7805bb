/** The member on whose behalf something is read or written, and when. */
export interface Viewer {
  id: string;
  now: Date;
}
