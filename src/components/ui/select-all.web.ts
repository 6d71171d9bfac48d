export function selectAll(input: HTMLInputElement, length: number): void {
  input.setSelectionRange(0, length);
}
