import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { subscribe } from 'valtio';

import type { FakeSharing, SharedFile } from '../fakes/fakeSharing';

function ShareSheet({ file }: { readonly file: SharedFile }): ReactElement {
  const { fileName, mimeType, content } = file;
  const isImage = mimeType === 'image/png';
  const uri = isImage ? content : `data:${mimeType},${encodeURIComponent(content)}`;
  return (
    <dialog className="share-sheet" aria-label="Share sheet" ref={(dialog) => dialog?.showModal()}>
      <form method="dialog">
        {isImage && <img src={uri} alt={fileName} />}
        <a href={uri} download={fileName}>
          Download
        </a>
        <button>Close</button>
      </form>
    </dialog>
  );
}

/** Stands in for the system share sheet: shows each shared file in a dialog. */
export function showSharedFiles({ sharedFiles }: FakeSharing): void {
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  subscribe(sharedFiles, () => {
    const file = sharedFiles.at(-1);
    if (file) root.render(<ShareSheet key={sharedFiles.length} file={file} />);
  });
}
