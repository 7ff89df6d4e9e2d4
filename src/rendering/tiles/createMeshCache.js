/** Builds the Skia mesh of each chunk once, for all the tiles that it crosses. */
import { Skia, VertexMode } from '@shopify/react-native-skia';
import { buildChunkMesh } from '../geometry/buildChunkMesh';

export function createMeshCache(stroke, pixelsPerUnit) {
  const meshesByChunk = new Map();

  function getMesh(chunk) {
    if (!meshesByChunk.has(chunk)) {
      const { positions, colours, indices } = buildChunkMesh(stroke, chunk, pixelsPerUnit);
      const mesh = Skia.MakeVertices(VertexMode.Triangles, positions, null, colours, indices);
      meshesByChunk.set(chunk, mesh);
    }
    return meshesByChunk.get(chunk);
  }

  function dispose() {
    for (const mesh of meshesByChunk.values()) mesh.dispose();
  }

  return { getMesh, dispose };
}
