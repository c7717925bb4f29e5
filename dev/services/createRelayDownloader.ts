import type { BlobFileSystem } from 'dev/services/createCacheFileSystem';
import type { RelayClient, Resource } from 'dev/services/createRelayClient';
import { createEmitter } from 'src/services/createEmitter';
import type { Downloader, TransferEvent } from 'src/services/downloader';

const FILE_NAME_PATTERN = /filename="?([^";]+)/i;

export interface RelayDownloader extends Downloader {
  /** Turns a response that a page cannot display into a page-started transfer. */
  adoptResource(tabId: string, resource: Resource, fileName?: string): void;
}

function getSuggestedFileName({ contentDisposition, url }: Resource): string {
  const lastSegment = new URL(url).pathname.replace(/.*\//, '');
  try {
    return FILE_NAME_PATTERN.exec(contentDisposition)?.[1] ?? decodeURIComponent(lastSegment);
  } catch {
    return lastSegment;
  }
}

export function createRelayDownloader(
  relay: RelayClient,
  fileSystem: BlobFileSystem,
): RelayDownloader {
  const emitter = createEmitter<TransferEvent>();
  const controllers = new Map<string, AbortController>();
  const bodies = new Map<string, Response['body']>();

  function emitUnlessCancelled(event: TransferEvent): void {
    if (controllers.has(event.transferId)) {
      emitter.emit(event);
    }
  }

  function removeTransfer(transferId: string): void {
    controllers.get(transferId)?.abort();
    controllers.delete(transferId);
    bodies.delete(transferId);
  }

  function emitResponse(
    transferId: string,
    initiatingTabId: string | null,
    resource: Resource,
    fileName?: string,
  ): void {
    const { url, mimeType, bytesTotal, statusCode, response } = resource;
    const { signal } = controllers.get(transferId) ?? {};
    bodies.set(transferId, response.body?.pipeThrough(new TransformStream(), { signal }) ?? null);
    emitUnlessCancelled({
      transferId,
      type: 'responseReceived',
      initiatingTabId,
      url,
      suggestedFileName: fileName || getSuggestedFileName(resource),
      mimeType,
      bytesTotal,
      statusCode: url.startsWith('http') ? statusCode : null,
    });
  }

  async function writeBody(transferId: string, path: string): Promise<void> {
    let bytesDone = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        bytesDone += chunk.length;
        controller.enqueue(chunk);
        emitUnlessCancelled({ transferId, type: 'progressChanged', bytesDone });
      },
    });
    try {
      const blob = await new Response(bodies.get(transferId)?.pipeThrough(progressStream)).blob();
      await fileSystem.writeBlob(path, blob);
      emitUnlessCancelled({ transferId, type: 'finished', bytesDone });
    } catch {
      const reason = navigator.onLine ? 'interrupted' : 'offline';
      emitUnlessCancelled({ transferId, type: 'failed', reason });
    }
  }

  return {
    subscribe: emitter.subscribe,
    async startTransfer({ transferId, url }) {
      const controller = new AbortController();
      controllers.set(transferId, controller);
      const result = await relay.fetchResource(url, { signal: controller.signal });
      if (result.type === 'response') {
        emitResponse(transferId, null, result);
      } else {
        const reason = result.reason === 'offline' ? 'offline' : 'interrupted';
        emitUnlessCancelled({ transferId, type: 'failed', reason });
      }
    },
    adoptResource(tabId, resource, fileName) {
      const transferId = crypto.randomUUID();
      controllers.set(transferId, new AbortController());
      emitResponse(transferId, tabId, resource, fileName);
    },
    setDestination: (transferId, path) => void writeBody(transferId, path),
    cancelTransfer: removeTransfer,
  };
}
