// Entry point of PAGE_SCRIPT_SOURCE, which runs at document start in the top frame of every page.
import { installFind } from 'src/pageScripts/find/installFind';
import { installFaviconLookup } from 'src/pageScripts/installFaviconLookup';
import { installLinkLongPress } from 'src/pageScripts/installLinkLongPress';

installFaviconLookup();
installFind();
installLinkLongPress();
