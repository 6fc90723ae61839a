{% extends "layout.html" %}
{% from "parts.html" import button, divider_row, item_row %}

{% block title %}A sale needs your approval{% endblock %}

{% block banner %}
<div style="margin-top:8px;color:#CBD5E1;font-size:13px">{{ store.name }} · Receipt #{{ receipt_number }}</div>
{% endblock %}

{% block content %}
<p style="margin:0">{{ employee_name }} rang a sale below the minimum price, and the register is waiting.</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-size:15px">
  {{ divider_row() }}
  {% for approval in approvals %}
  {{ item_row(approval.qty ~ " × " ~ approval.product_name, "Minimum " ~ approval.min_total | money(store.currency), approval.line_total | money(store.currency), "#B0153A") }}
  {% endfor %}
</table>
{% if link_url %}
{{ button("Review in Salonside", link_url) }}
{% else %}
<p style="margin:16px 0 0">Open Approvals in Salonside to decide.</p>
{% endif %}
{% endblock %}

{% block footer %}To stop these emails, remove your alert email under Account in Salonside.{% endblock %}
