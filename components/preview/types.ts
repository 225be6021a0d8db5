/** A viewer that loads the file's bytes itself. */
export interface MediaProps {
  uri: string;
  name: string;
  onError(): void;
}
