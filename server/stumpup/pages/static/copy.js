const TOAST_DURATION_MS = 2500;

const toast = document.querySelector('.toast');
let toastTimeoutId;

function showToast(message) {
  toast.textContent = message;
  clearTimeout(toastTimeoutId);
  toastTimeoutId = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

async function copyText({ text, confirmation }) {
  try {
    await navigator.clipboard.writeText(text);
    showToast(confirmation);
  } catch {
    showToast("Couldn't copy. Press and hold the text instead.");
  }
}

for (const button of document.querySelectorAll('.copy-button')) {
  button.addEventListener('click', () => copyText(button.dataset));
  button.hidden = false;
}
