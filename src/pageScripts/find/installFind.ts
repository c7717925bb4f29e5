import { listenToCommands } from 'src/pageScripts/bridge';
import { createFindSession, type FindSession } from 'src/pageScripts/find/createFindSession';
import { createMatchHighlighter } from 'src/pageScripts/find/createMatchHighlighter';

export function installFind(): void {
  const highlighter = createMatchHighlighter();
  let session: FindSession | null = null;

  function closeSession(): void {
    session?.close();
    session = null;
  }

  listenToCommands(command => {
    if (command.type === 'findText') {
      session ??= createFindSession(highlighter);
      session.findText(command);
    } else if (command.type === 'moveToMatch') {
      session?.moveToMatch(command.step);
    } else if (command.type === 'closeFind') {
      closeSession();
    }
  });
  // A page in the back-forward cache receives no command, and must return without highlights.
  window.addEventListener('pagehide', closeSession);
}
