{% extends "layout.html" %}
{% from "parts.html" import amount_row, divider_row, item_row %}

{% block title %}{{ store.name }}{% endblock %}

{% block banner %}
<div style="margin-top:16px;font-size:38px;font-weight:700;line-height:46px">{{ receipt.total | money(store.currency) }}</div>
<div style="margin-top:4px;color:#CBD5E1;font-size:13px">Receipt #{{ receipt.number }} · {{ sold_at }}</div>
{% endblock %}

{% block content %}
<p style="margin:0">
  Thank you for visiting{% if receipt.customer_name %}, {{ receipt.customer_name }}{% endif %}.
  {% if employee_name %}
  <br><span style="color:#56647A">You were served by {{ employee_name }}.</span>
  {% endif %}
</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-size:15px">
  {{ divider_row() }}
  {% for line in lines %}
  {{ item_row(line.name, line.qty ~ " × " ~ line.unit_price | money(store.currency), line.subtotal | money(store.currency)) }}
  {% endfor %}
  {{ divider_row() }}
  {{ amount_row("Subtotal", receipt.subtotal | money(store.currency)) }}
  {% if receipt.discount %}
  {{ amount_row("Discount", "−" ~ receipt.discount | money(store.currency)) }}
  {% endif %}
  {{ amount_row("Tax", receipt.tax | money(store.currency)) }}
  {{ amount_row("Total", receipt.total | money(store.currency), "font-size:18px;font-weight:700;line-height:30px") }}
</table>
{% if payments %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:16px;padding:12px 16px;background:#F4EFE3;border-radius:14px;font-size:15px">
  <tr><td colspan="2" style="color:#7F611A;font-size:11px;font-weight:600;letter-spacing:1px">PAID WITH</td></tr>
  {% for payment in payments %}
  {{ amount_row(method_labels[payment.method], payment.amount | money(store.currency), "font-weight:600") }}
  {% if payment.tip %}
  {{ amount_row("Plus tip", payment.tip | money(store.currency)) }}
  {% endif %}
  {% endfor %}
</table>
{% endif %}
{% endblock %}

{% block footer %}Questions about this receipt? Contact {{ store.name }} and mention #{{ receipt.number }}.{% endblock %}
