/** A run of caption text. The spans of a caption concatenate to its text. */
export interface TextSpan {
  text: string;
  isHighlighted: boolean;
}
