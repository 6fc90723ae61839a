"""Draws the app, launch and notification icons into android/ and ios/.

Run from the repository root: server/.venv/bin/python dev/icons/generate_icons.py
"""

from pathlib import Path

from PIL import Image, ImageChops, ImageDraw, ImageFont, ImageOps

FONT_PATH = Path("src/assets/fonts/PlayfairDisplay-Bold.ttf")
ANDROID_RESOURCES = Path("android/app/src/main/res")
IOS_ASSETS = Path("ios/Salonside/Images.xcassets")

GRADIENT_START = "#0F0F0F"
GRADIENT_END = "#2E2619"
GOLD = "#E6CB85"

MASTER_SIZE = 2048
TILE_LETTER_RATIO = 0.52
TILE_RADIUS_RATIO = 0.26
# A launcher shows the central 72 dp of an adaptive icon's 108 dp.
ADAPTIVE_LETTER_RATIO = TILE_LETTER_RATIO * 72 / 108
NOTIFICATION_LETTER_RATIO = 20 / 24
LAUNCH_LOGO_POINTS = 96
ANDROID_SCALES = {"mdpi": 1, "hdpi": 1.5, "xhdpi": 2, "xxhdpi": 3, "xxxhdpi": 4}


def draw_letter(color: str, height_ratio: float) -> Image.Image:
    """Returns a transparent square with an S whose ink is centered and height_ratio tall."""
    _, top, _, bottom = ImageFont.truetype(FONT_PATH, MASTER_SIZE).getbbox("S")
    font = ImageFont.truetype(FONT_PATH, MASTER_SIZE**2 * height_ratio / (bottom - top))
    canvas = Image.new("L", (2 * MASTER_SIZE, 2 * MASTER_SIZE))
    ImageDraw.Draw(canvas).text((0, 0), "S", font=font, fill=255)
    ink = canvas.crop(canvas.getbbox())

    mask = Image.new("L", (MASTER_SIZE, MASTER_SIZE))
    mask.paste(ink, ((MASTER_SIZE - ink.width) // 2, (MASTER_SIZE - ink.height) // 2))
    letter = Image.new("RGBA", mask.size, color)
    letter.putalpha(mask)
    return letter


def draw_square_icon() -> Image.Image:
    vertical = Image.linear_gradient("L").resize((MASTER_SIZE, MASTER_SIZE))
    diagonal = ImageChops.add(vertical, vertical.rotate(90), scale=2)
    background = ImageOps.colorize(diagonal, GRADIENT_START, GRADIENT_END).convert("RGBA")
    return Image.alpha_composite(background, draw_letter(GOLD, TILE_LETTER_RATIO))


def round_corners(image: Image.Image, radius_ratio: float) -> Image.Image:
    mask = Image.new("L", image.size)
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, *image.size), image.width * radius_ratio, 255)
    rounded = image.copy()
    rounded.putalpha(mask)
    return rounded


def save_image(image: Image.Image, size: float, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    image.resize((round(size), round(size)), Image.Resampling.LANCZOS).save(path, optimize=True)


def generate_icons() -> None:
    square = draw_square_icon()
    tile = round_corners(square, TILE_RADIUS_RATIO)

    # The App Store rejects an icon with an alpha channel.
    save_image(square.convert("RGB"), 1024, IOS_ASSETS / "AppIcon.appiconset/AppIcon.png")
    for scale in (2, 3):
        path = IOS_ASSETS / f"LaunchLogo.imageset/LaunchLogo@{scale}x.png"
        save_image(tile, LAUNCH_LOGO_POINTS * scale, path)

    android_images = [
        ("mipmap", "ic_launcher", 48, tile),
        ("mipmap", "ic_launcher_round", 48, round_corners(square, 0.5)),
        ("mipmap", "ic_launcher_foreground", 108, draw_letter(GOLD, ADAPTIVE_LETTER_RATIO)),
        ("drawable", "ic_notification", 24, draw_letter("white", NOTIFICATION_LETTER_RATIO)),
        ("drawable", "launch_logo", LAUNCH_LOGO_POINTS, tile),
    ]
    for resource_type, name, size_dp, image in android_images:
        for density, density_scale in ANDROID_SCALES.items():
            path = ANDROID_RESOURCES / f"{resource_type}-{density}/{name}.png"
            save_image(image, size_dp * density_scale, path)


if __name__ == "__main__":
    generate_icons()
