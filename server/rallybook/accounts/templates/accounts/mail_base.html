<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Rallybook</title></head>
<body style="margin:0;padding:24px 12px;background:#F6F8F6;color:#0F1A14;font:16px/1.5 Helvetica,Arial,sans-serif">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px">
<tr><td style="padding:20px 24px;border-radius:14px 14px 0 0;background:#075E36;color:#FFFFFF;font-size:22px;font-weight:700">
<span aria-hidden="true" style="color:#D7F24B">&#9679;</span> Rallybook
</td></tr>
<tr><td style="padding:24px;border:1px solid #E2E8E4;border-top:0;border-radius:0 0 14px 14px;background:#FFFFFF">
<h1 style="margin:0 0 16px;font-size:20px">{% block heading %}{% endblock %}</h1>
{% block content %}{% endblock %}
</td></tr>
<tr><td style="padding:16px 24px;color:#55655C;font-size:13px">{% block footer %}{% endblock %}</td></tr>
</table>
</body>
</html>
