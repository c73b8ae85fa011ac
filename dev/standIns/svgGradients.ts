/**
 * A phone resolves a gradient id within its drawing. A browser takes the first match in the page,
 * and paints nothing if that is on a hidden screen. So keep a visible copy of each at the top.
 */
export function hoistSvgGradients(): void {
  const container = document.createElementNS('http://www.w3.org/2000/svg', 'svg');
  container.setAttribute('aria-hidden', 'true');
  container.style.cssText = 'position: absolute; width: 0; height: 0';
  document.body.prepend(container);

  new MutationObserver(() => {
    for (const gradient of document.querySelectorAll('linearGradient, radialGradient')) {
      if (!container.getElementById(gradient.id)) container.append(gradient.cloneNode(true));
    }
  }).observe(document.body, { childList: true, subtree: true });
}
