{% extends "layout.html" %}
{% from "parts.html" import button %}

{% block head %}<meta http-equiv="refresh" content="0;url={{ deep_link }}">{% endblock %}

{% block title %}Salonside{% endblock %}

{% block content %}
<p style="margin:0;text-align:center">If the app did not open by itself, tap the button.</p>
{{ button("Open Salonside", deep_link) }}
{% endblock %}

{% block footer %}This link works on a phone that has Salonside installed.{% endblock %}
