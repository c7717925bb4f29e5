// Runs first in every page's iframe. It reports what WKWebView reports natively, and hands each
// navigation to the preview, which loads it through the relay. frameMessages.ts has the protocol.
(() => {
  const postToPreview = message => parent.postMessage(message, '*');
  const resolveUrl = url => new URL(url, document.baseURI).href;
  const removeFragment = url => url.replace(/#.*/, '');
  const blobsByUrl = new Map();
  let pageUrl = document.currentScript.dataset.url;
  let isActive = false;

  function changeHistory(url, isReplacement) {
    pageUrl = url;
    postToPreview({ type: 'historyChanged', url, isReplacement });
  }

  function requestNavigation(url, isNewWindow) {
    if (!isNewWindow && url.includes('#') && removeFragment(url) === removeFragment(pageUrl)) {
      changeHistory(url, url === pageUrl);
      document.getElementById(decodeURIComponent(new URL(url).hash.slice(1)))?.scrollIntoView();
    } else if (!isNewWindow || navigator.userActivation.isActive) {
      postToPreview({ type: 'navigationRequested', url, isNewWindow });
    }
  }

  function submitForm(form, submitter) {
    const url = new URL(resolveUrl(form.getAttribute('action') || pageUrl));
    url.search = new URLSearchParams(new FormData(form, submitter));
    requestNavigation(url.href, form.target === '_blank');
  }

  window.ReactNativeWebView = {
    postMessage: data => postToPreview({ type: 'messagePosted', data }),
  };
  window.open = url => void requestNavigation(resolveUrl(url), true);
  history.pushState = (_state, _title, url) => changeHistory(resolveUrl(url ?? pageUrl), false);
  history.replaceState = (_state, _title, url) => changeHistory(resolveUrl(url ?? pageUrl), true);

  const { createObjectURL } = URL;
  URL.createObjectURL = blob => {
    const url = createObjectURL(blob);
    blobsByUrl.set(url, blob);
    return url;
  };

  for (const name of ['alert', 'confirm', 'prompt']) {
    const showDialog = window[name].bind(window);
    window[name] = (...parameters) => (isActive ? showDialog(...parameters) : null);
  }

  addEventListener('click', event => {
    const link = event.composedPath().find(node => node instanceof HTMLAnchorElement && node.href);
    if (!link || event.defaultPrevented || link.protocol === 'javascript:') {
      return;
    }
    event.preventDefault();
    const blob = blobsByUrl.get(link.href);
    if (blob || link.hasAttribute('download')) {
      postToPreview({ type: 'downloadRequested', url: link.href, fileName: link.download, blob });
    } else {
      requestNavigation(link.href, link.target === '_blank');
    }
  });

  addEventListener('submit', event => {
    if (event.defaultPrevented || event.target.method === 'dialog') {
      return;
    }
    event.preventDefault();
    if (event.target.method === 'get') {
      submitForm(event.target, event.submitter);
    } else {
      alert('The preview can’t send this form. It works on the phone.');
    }
  });

  addEventListener('message', ({ source, data: command }) => {
    if (source !== parent) {
      return;
    }
    if (command.type === 'runScript') {
      window.eval(command.source);
    } else if (command.type === 'scrollToOffset') {
      scrollTo({ top: command.scrollY, behavior: command.isAnimated ? 'smooth' : 'instant' });
    } else if (command.type === 'setActive') {
      isActive = command.isActive;
    }
  });

  // iOS shows neither a browser context menu nor a drag image during a long press.
  addEventListener('contextmenu', event => event.preventDefault());
  addEventListener('dragstart', event => event.preventDefault());
  addEventListener('scroll', () => postToPreview({ type: 'scrolled', scrollY }));
  addEventListener('load', () => postToPreview({ type: 'loaded' }));
  addEventListener('DOMContentLoaded', () => {
    const postTitle = () => postToPreview({ type: 'titleChanged', title: document.title });
    const titleElement = document.querySelector('title');
    if (titleElement) {
      new MutationObserver(postTitle).observe(titleElement, { childList: true });
    }
    postTitle();
    postToPreview({ type: 'parsed' });
  });
})();
