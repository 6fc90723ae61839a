"""Who is calling and what they may see: tokens, register keys, rate limits and people's names."""
