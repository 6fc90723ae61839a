"""The seeded salon's services and retail products."""

from dataclasses import dataclass


@dataclass(frozen=True)
class CatalogItem:
    name: str
    category: str
    price: int
    min_price: int
    cost: int
    #: Relative frequency among the items that a person can sell.
    sales_weight: int
    #: The level that retail is restocked to. Services have none.
    stock: int | None = None


SERVICES = (
    CatalogItem("Women's Cut", "Hair", 85, 70, 3, 9),
    CatalogItem("Men's Cut", "Hair", 48, 40, 2, 5),
    CatalogItem("Kids' Cut", "Hair", 32, 25, 1, 1),
    CatalogItem("Blowout", "Hair", 55, 45, 3, 5),
    CatalogItem("Special Occasion Updo", "Hair", 110, 90, 5, 1),
    CatalogItem("Keratin Smoothing", "Hair", 260, 220, 48, 1),
    CatalogItem("Deep Conditioning", "Hair", 40, 30, 6, 2),
    CatalogItem("Balayage", "Color", 195, 165, 28, 5),
    CatalogItem("Full Highlights", "Color", 175, 150, 26, 3),
    CatalogItem("Partial Highlights", "Color", 130, 110, 18, 3),
    CatalogItem("Root Touch-Up", "Color", 90, 75, 12, 5),
    CatalogItem("Gloss & Toner", "Color", 60, 50, 9, 3),
    CatalogItem("Gel Manicure", "Nails", 52, 42, 5, 9),
    CatalogItem("Classic Manicure", "Nails", 32, 26, 2, 4),
    CatalogItem("Spa Pedicure", "Nails", 68, 55, 6, 6),
    CatalogItem("Acrylic Full Set", "Nails", 85, 70, 10, 3),
    CatalogItem("Nail Art", "Nails", 25, 18, 2, 2),
    CatalogItem("Signature Facial", "Skin", 120, 100, 14, 7),
    CatalogItem("Express Facial", "Skin", 70, 58, 8, 4),
    CatalogItem("Chemical Peel", "Skin", 145, 120, 22, 2),
    CatalogItem("Brow Shaping", "Skin", 28, 22, 1, 4),
    CatalogItem("Lash Lift & Tint", "Skin", 95, 80, 9, 3),
    CatalogItem("Swedish Massage", "Massage", 115, 95, 4, 6),
    CatalogItem("Deep Tissue Massage", "Massage", 135, 115, 4, 5),
    CatalogItem("Hot Stone Massage", "Massage", 150, 125, 6, 2),
)

RETAIL_PRODUCTS = (
    CatalogItem("Argan Oil", "Hair care", 38, 30, 17, 8, stock=24),
    CatalogItem("Repair Shampoo", "Hair care", 28, 22, 12, 9, stock=30),
    CatalogItem("Repair Conditioner", "Hair care", 30, 24, 13, 7, stock=28),
    CatalogItem("Purple Toning Shampoo", "Hair care", 32, 25, 14, 4, stock=14),
    CatalogItem("Dry Shampoo", "Hair care", 24, 19, 10, 4, stock=18),
    CatalogItem("Heat Protectant Spray", "Hair care", 26, 20, 11, 4, stock=4),
    CatalogItem("Curl Cream", "Hair care", 29, 23, 12, 2, stock=12),
    CatalogItem("Matte Clay", "Hair care", 22, 17, 9, 2, stock=10),
    CatalogItem("Vitamin C Serum", "Skin care", 64, 52, 28, 5, stock=12),
    CatalogItem("Daily Moisturizer SPF 30", "Skin care", 42, 34, 18, 5, stock=16),
    CatalogItem("Gentle Cleanser", "Skin care", 30, 24, 12, 3, stock=3),
    CatalogItem("Cuticle Oil", "Hand & body", 14, 10, 5, 5, stock=26),
    CatalogItem("Shea Hand Cream", "Hand & body", 18, 14, 7, 4, stock=20),
    CatalogItem("Lavender Bath Salts", "Hand & body", 24, 19, 9, 2, stock=9),
    CatalogItem("Juniper Candle", "Hand & body", 36, 28, 14, 2, stock=11),
)
