const POLL_INTERVAL_MS = 3_000;
const REQUEST_TIMEOUT_MS = 10_000;
const SCROLL_INTERVAL_MS = 8_000;
const IDLE_TIMEOUT_MS = 60_000;
const SCROLL_STEP_RATIO = 0.8;

let lastInputAt = -Infinity;

/** Replaces only the regions that differ, so that the others keep their selection and scroll position. */
function updateRegions(html) {
  const latestPage = new DOMParser().parseFromString(html, 'text/html');
  for (const region of document.querySelectorAll('[data-refreshed]')) {
    const { innerHTML } = latestPage.getElementById(region.id);
    if (region.innerHTML !== innerHTML) region.innerHTML = innerHTML;
  }
}

/** The browser revalidates by ETag, so an unchanged page costs an empty 304. */
async function refreshPage() {
  const response = await fetch(location.pathname, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (response.status === 404) location.reload();
  else if (response.ok) updateRegions(await response.text());
  return response.ok;
}

async function pollPage() {
  if (!document.hidden) {
    const isOnline = await refreshPage().catch(() => false);
    document.getElementById('connection').classList.toggle('offline', !isOnline);
  }
  setTimeout(pollPage, POLL_INTERVAL_MS);
}

/** Nobody can scroll a TV, so each overflowing region pages by itself. Regions overflow only in the wide layout. */
function scrollRegions() {
  if (performance.now() - lastInputAt < IDLE_TIMEOUT_MS) return;
  for (const region of document.querySelectorAll('[data-refreshed]')) {
    const isAtEnd = region.scrollTop + region.clientHeight >= region.scrollHeight - 1;
    region.scrollTo({ top: isAtEnd ? 0 : region.scrollTop + region.clientHeight * SCROLL_STEP_RATIO });
  }
}

for (const eventName of ['pointermove', 'pointerdown', 'wheel', 'keydown']) {
  addEventListener(eventName, () => (lastInputAt = performance.now()), { passive: true });
}
setTimeout(pollPage, POLL_INTERVAL_MS);
setInterval(scrollRegions, SCROLL_INTERVAL_MS);
