export const UNREACHABLE = 2 ** 30;

export interface Vertex {
  index: number;
  /** The ways in from each neighbour, in minutes or in metres. */
  approaches: { from: Vertex; length: number }[];
}

/** By vertex: the length of the shortest way from it to `end`, or `UNREACHABLE`. */
export function shortestTo(end: Vertex, vertexCount: number): Int32Array {
  const shortest = new Int32Array(vertexCount).fill(UNREACHABLE);
  shortest[end.index] = 0;
  for (let queue = [end], head = 0; head < queue.length; head++) {
    const { index, approaches } = queue[head];
    const rest = shortest[index];
    for (let i = 0; i < approaches.length; i++) {
      const { from, length } = approaches[i];
      if (rest + length >= shortest[from.index]) continue;
      shortest[from.index] = rest + length;
      queue.push(from);
    }
  }
  return shortest;
}
