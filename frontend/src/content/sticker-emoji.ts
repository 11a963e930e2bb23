/** Offered for stickers and avatars. Any other emoji can be typed. */
export const EMOJI =
  '⭐ 🌙 ☀️ 🌈 ☁️ ❄️ 🔥 🌊 🌸 🌻 🌿 🍄 🍓 🧁 ☕ 🦋 🐝 🐱 🐶 🐰 🦊 🐻 🐺 🐸 🐙 🦄 🐉 🧸 🎀 👑 💖 🖤 ✨ 🎈 🎨 🎧 🎮 📚 🔮 🛡️ 👻 💀'.split(
    ' ',
  );
