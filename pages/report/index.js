// The script of a report's preview. expo-print runs no scripts on Android, so the pages are laid
// out here, by the same web engine, and the app prints the static result.
import { paginate } from './paginate';

const POLL_INTERVAL_MS = 30;

const pageList = document.querySelector('.pages');
const viewport = pageList.parentElement;
const getTemplate = (id) => document.getElementById(id).content;

// Until its view has been given a size, a document can measure everything as zero.
function waitForViewportWidth() {
  return new Promise((resolve) => {
    const checkWidth = () =>
      viewport.clientWidth > 0 ? resolve() : setTimeout(checkWidth, POLL_INTERVAL_MS);
    checkWidth();
  });
}

function addPage() {
  const page = pageList.appendChild(getTemplate('page').firstElementChild.cloneNode(true));
  return page.querySelector('.page-content');
}

function numberPages() {
  [...pageList.children].forEach((page, index) => {
    page.querySelector('.page-number').textContent = index + 1;
    page.querySelector('.page-count').textContent = pageList.childElementCount;
  });
}

// A transform, because zooming would break the lines differently from the printed pages.
function fitPagesToWindow() {
  const scale = viewport.clientWidth / pageList.offsetWidth;
  pageList.style.transform = `scale(${scale})`;
  viewport.style.height = `${pageList.offsetHeight * scale}px`;
}

function showImages() {
  const imageUrls = JSON.parse(document.getElementById('image-urls').textContent);
  for (const image of pageList.querySelectorAll('img')) {
    image.src = imageUrls[image.dataset.image];
  }
}

async function layOutReport() {
  await Promise.all([...document.fonts].map((font) => font.load()));
  await waitForViewportWidth();
  paginate([...getTemplate('sections').children], addPage);
  numberPages();
  // Serialised before the images are set, so that they do not cross the bridge again.
  const layout = { pagesHtml: pageList.innerHTML, pageCount: pageList.childElementCount };
  showImages();
  fitPagesToWindow();
  window.addEventListener('resize', fitPagesToWindow);
  return layout;
}

layOutReport().then(
  (layout) => window.appBridge.postMessage({ layout }),
  (error) => window.appBridge.postMessage({ error: String(error) }),
);
