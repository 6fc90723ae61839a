{% macro item_row(name, caption, amount, color="#0F172A") %}
<tr>
  <td style="padding:8px 12px 8px 0">
    <div style="font-weight:600">{{ name }}</div>
    <div style="color:#56647A;font-size:13px;line-height:19px">{{ caption }}</div>
  </td>
  <td align="right" valign="top" style="padding:8px 0;color:{{ color }};font-weight:600;white-space:nowrap">{{ amount }}</td>
</tr>
{% endmacro %}

{% macro amount_row(label, amount, style="color:#56647A") %}
<tr style="{{ style }}">
  <td style="padding:3px 12px 3px 0">{{ label }}</td>
  <td align="right" style="padding:3px 0;white-space:nowrap">{{ amount }}</td>
</tr>
{% endmacro %}

{% macro divider_row() %}
<tr><td colspan="2" style="padding:12px 0"><div style="border-top:1px solid #E2E6EE"></div></td></tr>
{% endmacro %}

{% macro button(label, url) %}
<a href="{{ url }}" style="display:block;margin-top:20px;padding:14px;background:#0F0F0F;border-radius:14px;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ label }}</a>
{% endmacro %}
