function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Stands in for a sheet that iOS draws. Resolves when the user closes it. */
export function showSystemSheet(title: string, detail: string, file?: File): Promise<void> {
  const dialog = createElement('dialog', { className: 'system-sheet', ariaLabel: title });
  const fileUrl = file ? URL.createObjectURL(file) : '';
  dialog.setAttribute('closedby', 'any');
  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { textContent: detail }),
    file ? createElement('a', { textContent: 'Save', href: fileUrl, download: file.name }) : '',
    createElement('button', { textContent: 'Close', onclick: () => dialog.close() }),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      URL.revokeObjectURL(fileUrl);
      resolve();
    };
  });
}
