import type { Resource } from 'dev/services/createRelayClient';

export async function readAsDataUri({ response, mimeType }: Resource): Promise<string> {
  const blob = new Blob([await response.blob()], { type: mimeType });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
